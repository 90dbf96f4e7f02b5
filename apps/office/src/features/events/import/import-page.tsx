import { List, Text } from '@mantine/core';
import { Page } from '../../../ui/page';
import { Section } from '../../../ui/section';
import { CalendarFileImport } from './calendar-file-import';
import { FollowForm } from './follow-form';
import { FollowedCalendars } from './followed-calendars';
import { HeldEvents } from './held-events';

export function CalendarImportPage() {
  return (
    <Page
      title="Import a calendar"
      back={{ to: '..', label: 'Events' }}
      description="Only titles, times and places come over, and never an event marked private. What you cancel, move or correct here stays that way."
    >
      <FollowedCalendars />

      <Section title="Follow it by address">
        <Text>
          Changes arrive about once an hour. Mass, Confession and Adoration appear by themselves.
          Other new events wait for your approval, and so does worship that may name someone or be
          in their home.
        </Text>
        <List size="sm" c="dimmed">
          <List.Item>
            <b>Google:</b> Settings, your calendar, Secret address in iCal format
          </List.Item>
          <List.Item>
            <b>Outlook:</b> Settings, Shared calendars, Publish a calendar, the ICS link
          </List.Item>
          <List.Item>
            <b>Apple:</b> share the calendar as a Public Calendar, and copy its link
          </List.Item>
        </List>
        <FollowForm />
      </Section>

      <HeldEvents />

      <Section title="Or import a file">
        <Text>
          All the events in the preview become public at once. Import the file again whenever it
          changes.
        </Text>
        <CalendarFileImport />
      </Section>
    </Page>
  );
}
