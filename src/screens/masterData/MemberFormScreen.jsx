import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AuditLogRow } from './AuditLogRow';
import { EMAIL_INPUT_PROPS } from './NewSupplierSheet';
import { ActiveCard, RecordForm } from './RecordForm';
import { SupplierField } from './SupplierField';
import { useRecordOptions } from './useRecordOptions';
import { Card, RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { FieldFrame } from '../../components/forms/TextField';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { DecimalField, MultipleChoiceField, RecordTextField } from '../../components/masterData/Fields';
import { Notice } from '../../components/Notice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { createMemberSchema, usesApprovalLimit } from '../../domain/masterDataInputs';
import { STAFF_ROLES } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { resendInvitation } from '../../store/masterData';
import { selectCurrency, selectMembership } from '../../store/selectors';
import { toggleItem } from '../../utils/collections';

function RolesCard({ control }) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name: 'roles' });
  const isSupplier = field.value.includes('supplier');
  const savedStaffRoles = formState.defaultValues.roles.filter((role) => role !== 'supplier');

  return (
    <Card title={t('masterData.fields.roles')}>
      <SegmentedTabs
        options={[
          { value: 'staff', label: t('people.staff') },
          { value: 'supplier', label: t('roles.supplier') },
        ]}
        value={isSupplier ? 'supplier' : 'staff'}
        onChange={(kind) =>
          (kind === 'supplier') !== isSupplier && field.onChange(isSupplier ? savedStaffRoles : ['supplier'])
        }
      />
      <FieldFrame error={fieldState.error} hint={isSupplier ? t('people.roleHints.supplier') : null}>
        {isSupplier ? (
          <SupplierField control={control} />
        ) : (
          <Column>
            {STAFF_ROLES.map((role) => (
              <SwitchRow
                key={role}
                label={t(`roles.${role}`)}
                detail={t(`people.roleHints.${role}`)}
                value={field.value.includes(role)}
                onChange={() => field.onChange(toggleItem(field.value, role))}
              />
            ))}
          </Column>
        )}
      </FieldFrame>
    </Card>
  );
}

/** A null value means no limit. A switch sets that, so that an empty input never grants it. */
function LimitCard({ control, name }) {
  const { t } = useTranslation();
  const currency = useSelector(selectCurrency);
  const { field, formState } = useController({ control, name });
  return (
    <Card title={t(`people.limits.${name}.title`)}>
      <Column>
        <SwitchRow
          label={t(`people.limits.${name}.unlimited`)}
          value={field.value === null}
          onChange={(isUnlimited) =>
            field.onChange(isUnlimited ? null : (formState.defaultValues[name] ?? ''))
          }
        />
        {field.value === null ? null : (
          <DecimalField
            control={control}
            name={name}
            suffix={currency}
            hint={t(`people.limits.${name}.hint`)}
          />
        )}
      </Column>
    </Card>
  );
}

function StaffPermissionCards({ control }) {
  const { t } = useTranslation();
  const [roles, locationIds] = useWatch({ control, name: ['roles', 'locationIds'] });
  const locationOptions = useRecordOptions('locations', locationIds);
  if (roles.includes('supplier')) return null;
  return (
    <>
      {usesApprovalLimit({ roles }) ? <LimitCard control={control} name="approvalLimit" /> : null}
      {roles.includes('approver') ? <LimitCard control={control} name="decisionLimit" /> : null}
      <Card>
        <MultipleChoiceField
          control={control}
          name="locationIds"
          allLabel={t('people.allLocations')}
          hint={t('people.locationsHint')}
          options={locationOptions}
        />
      </Card>
    </>
  );
}

function MemberLinksCard({ member, canInvite }) {
  const { t } = useTranslation();
  const runAction = useAction();
  return (
    <RowCard>
      {canInvite ? (
        <ListRow
          leading={<IconTile icon="email-fast-outline" size={38} />}
          title={t('people.resendInvitation')}
          onPress={() => runAction(resendInvitation(member.id), { message: t('people.invited') })}
        />
      ) : null}
      <AuditLogRow subjectId={member.id} subjectName={member.displayName} />
    </RowCard>
  );
}

export function MemberFormScreen() {
  const { t } = useTranslation();
  const ownId = useSelector(selectMembership).id;
  const configure = (member) => ({
    schema: createMemberSchema({ isNew: !member }),
    ...(member
      ? { subtitle: member.email }
      : {
          extraValues: { email: '', sendInvitation: true },
          submitLabel: t('people.sendInvitation'),
          savedMessage: t('people.invited'),
        }),
  });

  return (
    <RecordForm entity="membership" configure={configure}>
      {(control, member) => (
        <>
          {member?.id === ownId ? <Notice message={t('people.ownPermissions')} /> : null}
          <Card>
            <RecordTextField control={control} name="displayName" autoCapitalize="words" />
            {member ? null : (
              <RecordTextField
                control={control}
                name="email"
                hint={t('people.emailHint')}
                {...EMAIL_INPUT_PROPS}
              />
            )}
          </Card>
          <RolesCard control={control} />
          <StaffPermissionCards control={control} />
          {member ? (
            <MemberLinksCard member={member} canInvite={member.active && member.id !== ownId} />
          ) : null}
          {member && member.id !== ownId ? <ActiveCard entity="membership" control={control} /> : null}
        </>
      )}
    </RecordForm>
  );
}
