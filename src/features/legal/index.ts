export { LegalSheet } from './components/legal-sheet';
export type { LegalDocument } from './components/legal-text';
export { LegalScreen } from './screens/legal-screen';
