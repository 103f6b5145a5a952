import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import { useStrings } from '../../hooks/use-strings';
import { useDeleteDocument } from '../../hooks/vault/use-document-mutations';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DeleteDocumentButton({ documentId }: { documentId: string }): ReactElement {
  const navigation = useNavigation();
  const { deletion } = useStrings(vaultStrings);
  const common = useStrings(commonStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useDeleteDocument(documentId, () => navigation.goBack());

  return (
    <>
      <Button
        variant="text"
        tone="red"
        icon="delete"
        label={deletion.action}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={deletion.title}
          text={deletion.text}
          confirm={{
            variant: 'danger',
            label: common.delete,
            isBusy: isPending,
            onPress: () => mutate(),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
