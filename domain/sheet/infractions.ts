export const INFRACTIONS = [
  'tripping',
  'hooking',
  'slashing',
  'holding',
  'interference',
  'high_sticking',
  'cross_checking',
  'roughing',
  'boarding',
  'charging',
  'elbowing',
  'kneeing',
  'body_checking',
  'checking_from_behind',
  'checking_to_the_head',
  'spearing',
  'fighting',
  'delay_of_game',
  'too_many_players',
  'unsportsmanlike_conduct',
  'misconduct',
  'game_misconduct',
] as const;
export type Infraction = (typeof INFRACTIONS)[number];

export function isListedInfraction(infraction: string): infraction is Infraction {
  return INFRACTIONS.some((listedInfraction) => listedInfraction === infraction);
}
