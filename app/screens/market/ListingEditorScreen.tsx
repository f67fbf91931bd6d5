import {
  LISTING_KINDS,
  listingFormSchema,
  toListingFormInput,
  type Listing,
  type ListingDetails,
} from '@aydede/core/market';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingFields } from '@/components/market/ListingFields';
import { ImagePickerButtons } from '@/components/photos/ImagePickerButtons';
import { RemovableImage } from '@/components/photos/RemovableImage';
import { DisplayNamePrompt } from '@/components/social/DisplayNamePrompt';
import { Card, Field, Screen, SubmitButton, TextTabs } from '@/components/ui';
import { createId } from '@/data/ids';
import { saveListing, type PhotoChange } from '@/data/market/saveListing';
import { toJpegDataUri } from '@/data/photos/imageSource';
import { useImagePicker } from '@/hooks/photos/useImagePicker';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/stores/session';

function getPreviewUri(listing: Listing | undefined, photoChange: PhotoChange): string | undefined {
  if (photoChange === 'unchanged') return listing?.photo?.thumbnailUrl;
  return photoChange === 'removed' ? undefined : toJpegDataUri(photoChange.thumbnailBase64);
}

export function ListingEditorScreen({ route, navigation }: ScreenProps<'ListingEditor'>) {
  const { t } = useTranslation('market');
  const account = useAccount();
  const { listing, kind } = route.params;
  const [id] = useState(() => listing?.id ?? createId());
  const [photoChange, setPhotoChange] = useState<PhotoChange>('unchanged');
  const picker = useImagePicker(1, setPhotoChange);
  const form = useSchemaForm(() => listingFormSchema, toListingFormInput(listing ?? { kind }));
  const leaveScreen = useDiscardGuard(form.formState.isDirty || photoChange !== 'unchanged');
  const previewUri = getPreviewUri(listing, photoChange);
  const kindOptions = LISTING_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));

  async function submitListing(details: ListingDetails) {
    await saveListing(account, { id, isNew: !listing, details, photoChange });
    leaveScreen(
      listing ? navigation.goBack : () => navigation.replace('Listing', { listingId: id }),
    );
  }

  return (
    <Screen title={t(listing ? 'editListing' : 'newListing')}>
      <Card className="gap-3">
        <Field form={form} name="kind">
          {(field) => <TextTabs {...field} label={t('listing')} options={kindOptions} />}
        </Field>
        {previewUri ? (
          <RemovableImage uri={previewUri} onRemove={() => setPhotoChange('removed')} />
        ) : (
          <ImagePickerButtons picker={picker} />
        )}
        <ListingFields form={form} />
        <DisplayNamePrompt />
        {picker.activeOrigin === null && (
          <SubmitButton
            form={form}
            label={listing ? undefined : t('publish')}
            onSubmit={submitListing}
          />
        )}
      </Card>
    </Screen>
  );
}
