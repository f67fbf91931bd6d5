import type { PasskeyList } from '@aydede/core/passkeys';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/account/ActionButton';
import { InfoCard } from '@/components/account/InfoCard';
import { PasskeyRow } from '@/components/account/PasskeyRow';
import { Card, Notice, QueryFallback, RowGroup, Screen } from '@/components/ui';
import { addPasskey } from '@/data/account/passkeyRequests';
import { PASSKEYS_QUERY_KEY } from '@/data/account/queries';
import { getServices } from '@/platform/services';
import { useAccount } from '@/stores/session';

export function PasskeysScreen() {
  const { t } = useTranslation('account');
  const account = useAccount();
  const query = useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await account.api.get<PasskeyList>('/me/passkeys')).data.passkeys,
  });
  return (
    <Screen title={t('passkeys.title')}>
      <InfoCard icon="finger-print" title={t('passkeys.heading')} text={t('passkeys.text')}>
        {getServices().passkeys.isSupported() ? (
          <ActionButton
            icon="add"
            label={t('passkeys.add')}
            runAction={() => addPasskey(account)}
            fallbackError={t('passkeys.addFailed')}
          />
        ) : (
          <Notice message={t('passkeys.unsupported')} />
        )}
      </InfoCard>
      {!query.data && <QueryFallback query={query} />}
      {query.data && query.data.length > 0 && (
        <Card padding="rows">
          <RowGroup>
            {query.data.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
          </RowGroup>
        </Card>
      )}
    </Screen>
  );
}
