import { useController, useForm } from 'react-hook-form';

import { ClaimBenefits } from './claim-benefits';
import { useTranslation } from '../../hooks/use-translation';
import { FieldGroup } from '../listing/field-group';
import { FormScreen } from '../listing/form-screen';
import { PhoneField } from '../listing/phone-field';
import { PhotosField } from '../listing/photos-field';
import { Notice } from '../ui/notice';
import { SegmentedControl } from '../ui/segmented-control';

const ROLES = ['owner', 'manager', 'employee'];

export const ClaimForm = ({ place, mutation }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { role: 'owner', phone: '', documents: [] } });
  const { field: role } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title={t('claim.title')}
      form={form}
      mutation={mutation}
      submitLabel={t('claim.send')}
      onSubmit={mutation.mutate}
    >
      <ClaimBenefits place={place} />
      {place.viewer.review && <Notice tone="warning" icon="eye-off-outline" message={t('claim.ownReview')} />}
      <FieldGroup label={t('claim.roleLabel')}>
        <SegmentedControl
          options={ROLES.map((value) => ({ value, label: t(`claim.role.${value}`) }))}
          value={role.value}
          onChange={role.onChange}
        />
      </FieldGroup>
      <PhoneField
        control={form.control}
        name="phone"
        autoComplete="tel"
        label={t('owner.field.phone')}
        hint={t('claim.phoneHint')}
      />
      <PhotosField
        control={form.control}
        name="documents"
        rules={{ required: t('claim.documentRequired') }}
        mutation={mutation}
        maxCount={1}
        label={t('claim.document')}
        hint={t('claim.documentHint')}
      />
      <Notice icon="lock-closed-outline" message={t('claim.privacy')} />
    </FormScreen>
  );
};
