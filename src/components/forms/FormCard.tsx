import { findFormDefinition } from '@parvis/content/forms/catalogue';
import { formatFormReference } from '@parvis/contract/forms/definition';
import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formStrings } from '../../constants/i18n/forms';
import { spacing } from '../../constants/theme';
import type { FormDraft } from '../../domain/forms/drafts';
import { useIsBlankFormStored } from '../../hooks/forms/use-blank-form';
import { useStrings } from '../../hooks/use-strings';
import type { ButtonProps } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { BlankFormSheet } from './BlankFormSheet';
import { ButtonRow } from './ButtonRow';
import { DraftRow } from './DraftRow';

interface FormCardProps {
  form: ProcedureForm;
  drafts: FormDraft[];
}

export function FormCard({ form, drafts }: FormCardProps): ReactElement {
  const strings = useStrings(formStrings);
  const navigation = useNavigation();
  const isStored = useIsBlankFormStored(form.code);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const definition = findFormDefinition(form.code);
  const reference = `Cerfa ${formatFormReference(form)}`;
  const fillButton: ButtonProps = {
    label: strings.fill,
    variant: drafts.length > 0 ? 'tinted' : 'primary',
    onPress: () => navigation.navigate('FormFill', { formCode: form.code }),
  };
  const blankButton: ButtonProps = {
    label: strings.blankPdf,
    variant: 'tinted',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <ListGroup>
        <View>
          <ListRow
            icon="picture-as-pdf"
            tone="red"
            title={form.title}
            subtitle={isStored ? `${reference} · ${strings.downloaded}` : reference}
            style={styles.title}
          />
          <View style={styles.buttons}>
            <ButtonRow buttons={definition ? [fillButton, blankButton] : [blankButton]} />
          </View>
        </View>
        {definition &&
          drafts.map((draft) => <DraftRow key={draft.id} definition={definition} draft={draft} />)}
      </ListGroup>
      {isSheetOpen && <BlankFormSheet form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
