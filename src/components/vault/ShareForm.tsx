import type { ReactElement } from 'react';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import { DOCUMENT_SIDES, type VaultRecord } from '../../domain/vault/document';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { useShareDocument } from '../../hooks/vault/use-share-document';
import { getWatermarkText, type ShareRequest } from '../../services/vault/export-document';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { SharePreview } from './SharePreview';

const MAX_RECIPIENT_LENGTH = 50;

interface ShareFormProps {
  record: VaultRecord;
  request: ShareRequest;
  onChange: (request: ShareRequest) => void;
}

export function ShareForm({ record, request, onChange }: ShareFormProps): ReactElement {
  const strings = useStrings(vaultShareStrings);
  const language = useLanguage();
  const { mutate, isPending } = useShareDocument(record);
  const contents = ['pdf', ...DOCUMENT_SIDES.filter((side) => record[side])] as const;
  const previewImage = request.content === 'back' && record.back ? record.back : record.front;

  return (
    <Screen
      title={strings.title}
      footer={
        <Button
          icon="ios-share"
          label={strings.send}
          isBusy={isPending}
          onPress={() => mutate(request)}
        />
      }
    >
      <ListGroup>
        {contents.map((content) => (
          <ChoiceRow
            key={content}
            role="radio"
            {...strings.contents[content]}
            isChecked={content === request.content}
            onPress={() => onChange({ ...request, content })}
          />
        ))}
      </ListGroup>
      {request.content === 'pdf' && (
        <TextField
          label={strings.recipient}
          hint={strings.recipientHint}
          placeholder={strings.recipientPlaceholder}
          value={request.recipient}
          onChangeText={(recipient) => onChange({ ...request, recipient })}
          maxLength={MAX_RECIPIENT_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <SharePreview
        record={record}
        image={previewImage}
        watermarkText={getWatermarkText(request, language)}
      />
    </Screen>
  );
}
