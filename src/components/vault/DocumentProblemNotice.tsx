import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import type { DocumentProblem } from '../../domain/vault/document';
import { useStrings } from '../../hooks/use-strings';
import { UnreadableImageError } from '../../services/vault/read-documents';
import { Notice } from '../ui/Notice';

interface DocumentProblemNoticeProps {
  documentId: string;
  problem: DocumentProblem;
}

export function DocumentProblemNotice({
  documentId,
  problem,
}: DocumentProblemNoticeProps): ReactElement {
  const navigation = useNavigation();
  const { problems, repair } = useStrings(vaultStrings);
  return (
    <Notice
      icon="broken-image"
      tone="red"
      title={problems[problem].title}
      text={problems[problem].text}
      action={{ label: repair, onPress: () => navigation.navigate('VaultEditor', { documentId }) }}
    />
  );
}

interface ImageErrorNoticeProps {
  documentId: string;
  error: Error;
  onRetry: () => void;
}

export function ImageErrorNotice({
  documentId,
  error,
  onRetry,
}: ImageErrorNoticeProps): ReactElement {
  const { imageFailed } = useStrings(vaultStrings);
  const { retry } = useStrings(commonStrings);
  return error instanceof UnreadableImageError ? (
    <DocumentProblemNotice documentId={documentId} problem={error.problem} />
  ) : (
    <Notice
      icon="error"
      tone="orange"
      text={imageFailed}
      action={{ label: retry, onPress: onRetry }}
    />
  );
}
