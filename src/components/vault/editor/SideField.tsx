import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { vaultEditorStrings } from '../../../constants/i18n/vault-editor';
import type { DocumentSide, StoredImage, VaultRecord } from '../../../domain/vault/document';
import { useStrings } from '../../../hooks/use-strings';
import type { DocumentEditorState } from '../../../hooks/vault/use-document-editor';
import { useImageUri } from '../../../hooks/vault/use-documents';
import { createImageInput } from '../../../services/vault/drafts';
import { createJpegDataUri } from '../../../utils/bytes';
import { PhotoField } from '../../photos/PhotoField';
import { Button } from '../../ui/Button';

type PhotoFieldProps = Omit<ComponentProps<typeof PhotoField>, 'uri'>;

interface StoredPhotoFieldProps extends PhotoFieldProps {
  keyId: string;
  image: StoredImage;
}

function StoredPhotoField({ keyId, image, ...fieldProps }: StoredPhotoFieldProps): ReactElement {
  const { errors, removeUnreadableImage } = useStrings(vaultEditorStrings);
  const { data: uri = null, isError } = useImageUri(keyId, image);
  const { onRemove } = fieldProps;
  return (
    <>
      <PhotoField {...fieldProps} uri={uri} error={isError ? errors.unreadableImage : undefined} />
      {isError && onRemove && (
        <Button variant="text" tone="red" label={removeUnreadableImage} onPress={onRemove} />
      )}
    </>
  );
}

interface SideFieldProps {
  editor: DocumentEditorState;
  record: VaultRecord | null;
  side: DocumentSide;
}

export function SideField({ editor, record, side }: SideFieldProps): ReactElement {
  const strings = useStrings(vaultEditorStrings);
  const { field, fieldState } = useController({ control: editor.form.control, name: side });
  const { value, onChange } = field;
  const storedImage = value?.kind === 'stored' ? record?.[side] : null;
  const fieldProps: PhotoFieldProps = {
    label: strings[side],
    pickPhoto: (source) => editor.pickPhoto(side, source),
    onPicked: (photo) => onChange(createImageInput(photo)),
    onRemove: side === 'back' ? () => onChange(null) : undefined,
    error: fieldState.error && strings.errors.front,
  };

  if (record && storedImage) {
    return <StoredPhotoField {...fieldProps} keyId={record.keyId} image={storedImage} />;
  }
  const uri = value?.kind === 'new' ? createJpegDataUri(value.base64) : null;
  return <PhotoField {...fieldProps} uri={uri} />;
}
