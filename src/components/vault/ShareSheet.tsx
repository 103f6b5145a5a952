import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import { DOCUMENT_SIDES, type VaultRecord } from '../../domain/vault/document';
import { useStrings } from '../../hooks/use-strings';
import { useShareDocument } from '../../hooks/vault/use-share-document';
import { UnreadableImageError } from '../../services/vault/read-documents';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const MAX_RECIPIENT_LENGTH = 50;

interface ShareSheetProps {
  record: VaultRecord;
  recipient: string;
  onRecipientChange: (recipient: string) => void;
  onClose: () => void;
}

export function ShareSheet({
  record,
  recipient,
  onRecipientChange,
  onClose,
}: ShareSheetProps): ReactElement {
  const strings = useStrings(vaultShareStrings);
  const { problems } = useStrings(vaultStrings);
  const { mutate, isPending, variables, error } = useShareDocument(record, onClose);
  // The input is uncontrolled, because props reach a portal one render late.
  const [initialRecipient] = useState(recipient);
  const pendingRequest = isPending ? variables : undefined;
  const errorMessage =
    error instanceof UnreadableImageError ? problems[error.problem].text : strings.failed;

  return (
    <Sheet title={strings.title} subtitle={strings.subtitle} onClose={onClose}>
      <TextField
        Input={BottomSheetTextInput}
        label={strings.recipient}
        hint={strings.recipientHint}
        placeholder={strings.recipientPlaceholder}
        defaultValue={initialRecipient}
        onChangeText={onRecipientChange}
        maxLength={MAX_RECIPIENT_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldError message={error ? errorMessage : undefined} />
      <Button
        icon="picture-as-pdf"
        label={strings.sharePdf}
        isBusy={pendingRequest?.format === 'pdf'}
        isDisabled={pendingRequest?.format === 'image'}
        onPress={() => mutate({ format: 'pdf', recipient })}
      />
      <AppText variant="detail" color="textMuted" isCentered>
        {strings.imageCaption}
      </AppText>
      {DOCUMENT_SIDES.filter((side) => record[side]).map((side) => (
        <Button
          key={side}
          variant="tinted"
          icon="image"
          label={strings.shareImage[side]}
          isDisabled={isPending}
          onPress={() => mutate({ format: 'image', side })}
        />
      ))}
    </Sheet>
  );
}
