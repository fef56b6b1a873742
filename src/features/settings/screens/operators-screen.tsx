import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, CardRow, FloatingButton, List, QueryView, Screen, Text } from '@/components/ui';
import type { PagedQueryState } from '@/lib/query-state';
import { useDisclosure } from '@/lib/use-disclosure';

import type { Operator } from '../api';
import { GrantOperatorSheet } from '../components/grant-operator-sheet';
import { OperatorRow } from '../components/operator-row';
import { RevokeOperatorSheet } from '../components/revoke-operator-sheet';
import { useOperators } from '../hooks';

type ListProps = { operators: Operator[]; query: PagedQueryState<Operator> };

function OperatorList({ operators, query }: ListProps): ReactElement {
  const { t } = useTranslation();
  const grantSheet = useDisclosure();
  const [operatorToRevoke, setOperatorToRevoke] = useState<Operator | null>(null);

  return (
    <>
      <List
        hasFloatingButton
        query={query}
        data={operators}
        keyExtractor={(operator) => operator.id}
        ListHeaderComponent={
          <View className="pb-3 pt-1">
            <Banner tone="info" icon="shield-checkmark" message={t('settings.operators.description')} />
          </View>
        }
        renderItem={({ item: operator, index }) => (
          <CardRow isFirst={index === 0} isLast={index === operators.length - 1}>
            <OperatorRow
              operator={operator}
              canRevoke={operators.length > 1}
              onRevoke={() => setOperatorToRevoke(operator)}
            />
          </CardRow>
        )}
        ListFooterComponent={
          <Text variant="caption" color="tertiary" className="px-1 pt-3">
            {t('settings.operators.footnote')}
          </Text>
        }
      />
      <FloatingButton label={t('settings.operators.add')} onPress={grantSheet.open} />
      {grantSheet.isOpen && <GrantOperatorSheet onClose={grantSheet.close} />}
      {operatorToRevoke && (
        <RevokeOperatorSheet operator={operatorToRevoke} onClose={() => setOperatorToRevoke(null)} />
      )}
    </>
  );
}

export function OperatorsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOperators();
  return (
    <Screen title={t('settings.operators.title')}>
      <QueryView query={query}>
        {(operators) => <OperatorList operators={operators} query={query} />}
      </QueryView>
    </Screen>
  );
}
