import type { ColumnUse } from '@parish/contract/office';

interface UseGroup {
  group: string;
  items: { value: ColumnUse; label: string }[];
}

export const columnUses: UseGroup[] = [
  {
    group: 'The person',
    items: [
      { value: 'email', label: 'Email' },
      { value: 'spareEmail', label: 'Email, if there is no other' },
      { value: 'name', label: 'Full name' },
      { value: 'firstName', label: 'First name' },
      { value: 'lastName', label: 'Last name' },
      { value: 'mobile', label: 'Mobile number' },
      { value: 'spouseEmail', label: 'Second adult’s email' },
      { value: 'spouseName', label: 'Second adult’s name' },
    ],
  },
  {
    group: 'Groups',
    items: [
      { value: 'groups', label: 'Names of groups' },
      { value: 'group', label: 'Ticked if in this group' },
    ],
  },
  {
    group: 'Who is left out',
    items: [
      { value: 'refusal', label: 'Whether to email them' },
      { value: 'status', label: 'Status, such as Inactive' },
      { value: 'birthDate', label: 'Birth date' },
      { value: 'age', label: 'Age' },
      { value: 'child', label: 'Marked if under 18' },
      { value: 'deceased', label: 'Marked if deceased' },
      { value: 'inactive', label: 'Marked if inactive' },
      { value: 'unregistered', label: 'Marked if unregistered' },
      { value: 'active', label: 'Active, yes or no' },
      { value: 'registered', label: 'Registered, yes or no' },
    ],
  },
];
