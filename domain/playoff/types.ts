export type Bracket = {
  /** Best seed first. */
  seededTeamIds: string[];
};
