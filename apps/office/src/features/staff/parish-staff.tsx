import { Table, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { AppointForm } from './appoint-form';
import { StaffRow } from './staff-row';
import { staffQuery } from './use-staff';

/** For the parish's admins and for the publisher. */
export function ParishStaff({ parishId }: { parishId: string }) {
  const { api } = useServices();
  const query = useQuery(staffQuery(api, parishId));

  return (
    <QueryState query={query}>
      {({ staff }) => (
        <>
          <Section title="On the staff">
            {staff.length === 0 ? (
              <Text c="dimmed">Nobody yet. Appoint an admin, who can appoint the rest.</Text>
            ) : (
              <Table>
                <Table.Tbody>
                  {staff.map((member) => (
                    <StaffRow key={member.id} member={member} />
                  ))}
                </Table.Tbody>
              </Table>
            )}
          </Section>

          <Section title="Appoint someone">
            <AppointForm parishId={parishId} firstRole={staff.length === 0 ? 'admin' : 'editor'} />
          </Section>
        </>
      )}
    </QueryState>
  );
}
