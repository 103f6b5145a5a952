import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import type { VaultDocument } from '../../domain/vault/document';
import { planReminder } from '../../domain/vault/reminder';
import { isRenewalDue } from '../../domain/vault/renewal';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import { useFilingWindowText } from '../../hooks/vault/use-filing-window-text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { DeleteDocumentButton } from './DeleteDocumentButton';
import { DocumentFacts } from './DocumentFacts';
import { DocumentPhotos } from './DocumentPhotos';
import { DocumentProblemNotice } from './DocumentProblemNotice';
import { RemindersOffNotice } from './RemindersOffNotice';
import { RenewalCard } from './RenewalCard';
import { StatusChips } from './StatusChips';
import { VaultDisclaimer } from './VaultDisclaimer';

export function DocumentDetail({ document }: { document: VaultDocument }): ReactElement {
  const navigation = useNavigation();
  const { title, types } = useStrings(vaultStrings);
  const { filingWindow } = useStrings(vaultRenewalStrings);
  const { edit, share } = useStrings(commonStrings);
  const now = useNow();
  const filingWindowText = useFilingWindowText(document, now);
  const { id: documentId, problem } = document;
  const hasKey = problem !== 'key_lost';
  const isDue = isRenewalDue(document, now);
  const openEditor = (): void => navigation.navigate('VaultEditor', { documentId });
  const openShareForm = (): void => navigation.navigate('VaultShare', { documentId });

  return (
    <Screen
      title={title}
      headerAction={<IconButton icon="edit" label={edit} onPress={openEditor} />}
      footer={hasKey && <Button icon="ios-share" label={share} onPress={openShareForm} />}
    >
      <AppText variant="title" role="heading">
        {document.label || types[document.type]}
      </AppText>
      <StatusChips document={document} now={now} />
      {problem && <DocumentProblemNotice documentId={documentId} problem={problem} />}
      {hasKey && <DocumentPhotos record={document} />}
      {isDue && <RenewalCard document={document} now={now} />}
      <DocumentFacts document={document} now={now} />
      {!isDue && filingWindowText && (
        <Notice icon="date-range" title={filingWindow.title} text={filingWindowText} />
      )}
      {planReminder(document, now).status === 'pending' && <RemindersOffNotice />}
      <VaultDisclaimer />
      <DeleteDocumentButton documentId={documentId} />
    </Screen>
  );
}
