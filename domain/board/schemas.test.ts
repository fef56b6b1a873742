import { commentFormSchema, postFormSchema, reportFormSchema } from './schemas';
import { LIMITS } from '../limits';

const POST_FORM = { title: 'Skates', body: 'Used for one season.', isNotice: false, listing: null };

it.each([
  ['title', LIMITS.post.titleLength],
  ['body', LIMITS.post.bodyLength],
])('refuses a post %s past %i characters', (fieldName, maximum) => {
  const { error } = postFormSchema.safeParse({ ...POST_FORM, [fieldName]: '가'.repeat(maximum + 1) });

  expect(error?.issues).toMatchObject([{ path: [fieldName], code: 'too_big', maximum }]);
});

it('counts a decomposed Hangul syllable as one character', () => {
  const title = '값'.repeat(LIMITS.post.titleLength);

  expect(postFormSchema.parse({ ...POST_FORM, title: title.normalize('NFD') }).title).toBe(title);
});

it('keeps markup and line breaks in a post', () => {
  const body = '<b>bold</b>\n\n  **stars** {{name}} &amp;';

  expect(postFormSchema.parse({ ...POST_FORM, body }).body).toBe(body);
});

it('requires a category and a price for a listing', () => {
  const { error } = postFormSchema.safeParse({ ...POST_FORM, listing: { priceKrw: '' } });

  expect(error?.issues.map((issue) => issue.path.join('.'))).toEqual([
    'listing.category',
    'listing.priceKrw',
  ]);
});

it('refuses a blank comment', () => {
  expect(commentFormSchema.safeParse({ body: ' \n ' }).success).toBe(false);
});

it('accepts a report without detail', () => {
  expect(reportFormSchema.parse({ reason: 'spam', detail: ' ' })).toEqual({ reason: 'spam', detail: '' });
});
