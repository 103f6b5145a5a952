import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import { useStrings } from '../../hooks/use-strings';
import { useDraftDocumentIds } from '../../hooks/vault/use-documents';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { TabHeader } from '../ui/TabHeader';

interface VaultHeaderProps {
  /** Hides the add button: the loaded list remounts the header, which would drop a tap. */
  isLoading?: boolean;
}

/** The tab's header, and the offer to resume a form that was open when the app was ended. */
export function VaultHeader({ isLoading }: VaultHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle, add, draft } = useStrings(vaultStrings);
  const [draftDocumentId] = useDraftDocumentIds();
  const openEditor = (documentId: string | null): void =>
    navigation.navigate('VaultEditor', documentId === null ? undefined : { documentId });

  return (
    <>
      <TabHeader
        icon="badge"
        tone="violet"
        title={title}
        subtitle={subtitle}
        action={
          !isLoading && (
            <IconButton icon="add" variant="primary" label={add} onPress={() => openEditor(null)} />
          )
        }
      />
      {draftDocumentId !== undefined && (
        <Notice
          icon="edit-note"
          title={draft.title}
          text={draft.text}
          action={{ label: draft.resume, onPress: () => openEditor(draftDocumentId) }}
        />
      )}
    </>
  );
}
