import { buildUniformKey, getMostFrequentUniform } from './uniform';

it.each([0, 17, null])('reads jersey %s back from its key', (jersey) => {
  const uniform = { teamId: 'ice-owls', jersey };

  expect(getMostFrequentUniform({ gameCountByUniform: { [buildUniformKey(uniform)]: 1 } })).toEqual(uniform);
});

it('selects the uniform with the most games', () => {
  expect(getMostFrequentUniform({ gameCountByUniform: { a_4: 1, b_9: 2 } })).toEqual({
    teamId: 'b',
    jersey: 9,
  });
});

it('breaks a tie by key, whatever the publish order', () => {
  expect(getMostFrequentUniform({ gameCountByUniform: { b_9: 1, a_4: 1 } })?.teamId).toBe('a');
});

it('ignores a uniform that a correction reduced to zero', () => {
  expect(getMostFrequentUniform({ gameCountByUniform: { a_4: 0 } })).toBeNull();
});
