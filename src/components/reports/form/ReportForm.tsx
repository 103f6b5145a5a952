import { MAX_ADDRESS_LENGTH } from '@parvis/contract/reports/constants';
import type { ReportContent } from '@parvis/contract/reports/schema';
import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { reportFormStrings } from '../../../constants/i18n/report-form';
import { spacing } from '../../../constants/theme';
import type { Coordinates } from '../../../domain/distance';
import {
  getPin,
  isDraftEmpty,
  NEW_DRAFT_KEY,
  type ReportDraft,
} from '../../../domain/reports/report';
import { useFieldScroll } from '../../../hooks/use-field-scroll';
import { useReportForm } from '../../../hooks/reports/use-report-form';
import { usePhotoUri, useReportQuota } from '../../../hooks/reports/use-reports';
import { useStrings } from '../../../hooks/use-strings';
import { showToast } from '../../../stores/toast-store';
import { PhotoField } from '../../photos/PhotoField';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextField } from '../../ui/TextField';
import { CategoryTiles } from './CategoryTiles';
import { DescriptionField } from './DescriptionField';
import { DiscardDraftButton } from './DiscardDraftButton';
import { EmergencyLine } from './EmergencyLine';
import { PinField } from './PinField';
import { QuotaNotice } from './QuotaNotice';

/** In screen order. */
const VALIDATED_FIELDS = ['address', 'category', 'description'] as const;

interface ReportFormProps {
  title: string;
  draftKey: string;
  initialDraft: ReportDraft;
  onSubmitted: () => void;
  onDiscarded: () => void;
}

export function ReportForm(props: ReportFormProps): ReactElement {
  const { title, draftKey, initialDraft, onSubmitted, onDiscarded } = props;
  const strings = useStrings(reportFormStrings);
  const quota = useReportQuota();
  const { form, pickPhoto, attachPhoto, submitReport, discardForm } = useReportForm(
    draftKey,
    initialDraft,
  );
  const { control } = form;
  const { isSubmitting, isSubmitted } = useFormState({ control });
  const [lat, lng, photoPath, isPickerOpen] = useWatch({
    control,
    name: ['lat', 'lng', 'photoPath', 'isPickerOpen'],
  });
  const pin = getPin({ lat, lng });
  const photoUri = usePhotoUri(photoPath);
  const { scrollRef, recordLayout, recordFocus, scrollToField } =
    useFieldScroll<(typeof VALIDATED_FIELDS)[number]>();
  const isNew = draftKey === NEW_DRAFT_KEY;
  const isResumed = isNew && !isDraftEmpty(initialDraft);

  function changePin(nextPin: Coordinates | null): void {
    form.setValue('lat', nextPin?.lat ?? null);
    form.setValue('lng', nextPin?.lng ?? null);
    if (isSubmitted) void form.trigger('address');
  }

  async function handleValid(content: ReportContent): Promise<void> {
    if (!(await submitReport(content))) return;
    showToast(strings.saved);
    onSubmitted();
  }

  function handleInvalid(errors: FieldErrors<ReportDraft>): void {
    Keyboard.dismiss();
    scrollToField(VALIDATED_FIELDS.find((name) => errors[name]) ?? 'address');
  }

  async function handleDiscard(): Promise<void> {
    if (!(await discardForm())) return;
    showToast(strings.draft.discarded);
    onDiscarded();
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      headerAction={
        isNew && <DiscardDraftButton form={form} onDiscard={() => void handleDiscard()} />
      }
      footer={
        <Button
          icon="send"
          label={strings.submit}
          isBusy={isSubmitting}
          isDisabled={quota.remainingCount === 0 || isPickerOpen}
          onPress={() => void form.handleSubmit(handleValid, handleInvalid)()}
        />
      }
    >
      <EmergencyLine />
      <QuotaNotice {...quota} />
      {isResumed && <Chip icon="edit-note" tone="grey" label={strings.draft.kept} />}

      <SectionHeader title={strings.location.title} />
      <PinField pin={pin} onChange={changePin} locatesOnMount={isNew && !isResumed} />
      <View onLayout={(event) => recordLayout('address', event)}>
        <Controller
          control={control}
          name="address"
          render={({ field, fieldState }) => (
            <TextField
              label={pin ? strings.location.optionalAddress : strings.location.address}
              placeholder={strings.location.addressPlaceholder}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={() => recordFocus('address')}
              maxLength={MAX_ADDRESS_LENGTH}
              textContentType="fullStreetAddress"
              autoCorrect={false}
              enterKeyHint="done"
              error={fieldState.error && strings.location.error}
            />
          )}
        />
      </View>

      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <View onLayout={(event) => recordLayout('category', event)} style={styles.section}>
            <SectionHeader title={strings.category.title} />
            <FieldError message={fieldState.error && strings.category.error} />
            <CategoryTiles
              label={strings.category.title}
              value={field.value}
              onChange={field.onChange}
            />
          </View>
        )}
      />
      <View onLayout={(event) => recordLayout('description', event)}>
        <DescriptionField form={form} onFocus={() => recordFocus('description')} />
      </View>
      <PhotoField
        label={strings.photo}
        uri={photoUri}
        pickPhoto={pickPhoto}
        onPicked={(photo) => void attachPhoto(photo)}
        onRemove={() => form.setValue('photoPath', null)}
      />
      <AppText variant="detail" color="textMuted">
        {strings.privacy}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
