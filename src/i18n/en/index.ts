import { account } from './account';
import { accountErrors } from './account-errors';
import { alert } from './alert';
import { attendance } from './attendance';
import { board } from './board';
import { boardErrors } from './board-errors';
import { common, commonErrors } from './common';
import { draft } from './draft';
import { game } from './game';
import { gameDetail } from './game-detail';
import { home } from './home';
import { inquiry } from './inquiry';
import { inquiryErrors } from './inquiry-errors';
import { league } from './league';
import { legal } from './legal';
import { mediaErrors } from './media-errors';
import { moderation } from './moderation';
import { operator } from './operator';
import { player } from './player';
import { playoff } from './playoff';
import { playoffErrors } from './playoff-errors';
import { review } from './review';
import { schedule } from './schedule';
import { search } from './search';
import { seasonErrors } from './season-errors';
import { settings } from './settings';
import { sheet } from './sheet';
import { sheetErrors } from './sheet-errors';
import { team } from './team';
import { teamErrors } from './team-errors';

export const en = {
  common,
  account,
  alert,
  attendance,
  board,
  draft,
  game,
  gameDetail,
  home,
  inquiry,
  league,
  legal,
  moderation,
  operator,
  player,
  playoff,
  review,
  schedule,
  search,
  settings,
  sheet,
  team,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...boardErrors,
    ...inquiryErrors,
    ...mediaErrors,
    ...playoffErrors,
    ...seasonErrors,
    ...sheetErrors,
    ...teamErrors,
  },
};
