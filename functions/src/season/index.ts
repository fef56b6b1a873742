export { addPointAdjustment } from './add-point-adjustment';
export { removePointAdjustment } from './remove-point-adjustment';
export { saveLeague } from './save-league';
export { saveSeason } from './save-season';
