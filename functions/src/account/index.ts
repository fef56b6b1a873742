export { deleteAccount, finishAccountDeletion } from './delete-account';
export { propagateProfile } from './propagate-profile';
export { setOperatorRole } from './set-operator-role';
