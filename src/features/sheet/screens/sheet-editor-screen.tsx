import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorGate } from '../components/editor-gate';
import { SheetForm } from '../components/sheet-form';
import type { EditorParams } from '../editor-context';

export function SheetEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactElement {
  return (
    <EditorGate {...route.params}>
      <SheetForm />
    </EditorGate>
  );
}
