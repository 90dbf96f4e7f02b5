import type { Migration } from 'kysely/migration';
import * as parishes from './001-parishes';
import * as events from './002-events';
import * as scripture from './003-scripture';
import * as accounts from './004-accounts';
import * as groups from './005-groups';
import * as messages from './006-messages';
import * as foldedAccounts from './007-folded-accounts';
import * as eventEditing from './008-event-editing';
import * as bulletins from './009-bulletins';
import * as groupNames from './010-group-names';
import * as prayers from './011-prayers';
import * as office from './012-office';
import * as imports from './013-imports';
import * as calendarImport from './014-calendar-import';
import * as scheduleChecks from './015-schedule-checks';
import * as nearby from './016-nearby';
import * as heldAgain from './017-held-again';
import * as churchAndArtVersions from './018-church-and-art-versions';
import * as vocabularyByStatement from './019-vocabulary-by-statement';
import * as seriesIdentity from './020-series-identity';
import * as usualDays from './021-usual-days';
import * as bulletinLists from './022-bulletin-lists';
import * as unusedUploads from './023-unused-uploads';
import * as lastingCounts from './024-lasting-counts';
import * as listedTimes from './025-listed-times';
import * as townsAndSearch from './026-towns-and-search';
import * as directoryNames from './027-directory-names';
import * as claims from './028-claims';
import * as duplicates from './029-duplicates';
import * as plainEventIndexes from './030-plain-event-indexes';
import * as parishVersions from './031-parish-versions';
import * as changedAddresses from './032-changed-addresses';
import * as zipCentreIndex from './033-zip-centre-index';
import * as codesByNetwork from './034-codes-by-network';
import * as versionsWithoutWaits from './035-versions-without-waits';
import * as formerStaff from './036-former-staff';
import * as deletedSessions from './037-deleted-sessions';
import * as eventEnds from './038-event-ends';
import * as occasions from './039-occasions';
import * as guessedOccasions from './040-guessed-occasions';
import * as specialDays from './041-special-days';
import * as seasonsAndPerpetualAdoration from './042-seasons-and-perpetual-adoration';
import * as perpetualAdorationNotes from './043-perpetual-adoration-notes';
import * as importedCalendars from './044-imported-calendars';
import * as formerPublishers from './045-former-publishers';
import * as noCancelledDays from './046-no-cancelled-days';
import * as wholeSeries from './047-whole-series';
import * as groupLeaders from './048-group-leaders';
import * as choices from './049-choices';
import * as shortNames from './050-short-names';
import * as texts from './051-texts';
import * as joinForms from './052-join-forms';
import * as addedMembers from './053-added-members';
import * as markedEmails from './054-marked-emails';
import * as contactEditsAndReach from './055-contact-edits-and-reach';
import * as requestsAndNewcomers from './056-requests-and-newcomers';
import * as membershipIndex from './057-membership-index';
import * as addedWithEmail from './058-added-with-email';
import * as groupContacts from './059-group-contacts';
import * as officeSessions from './060-office-sessions';
import * as sendingsAndReplies from './061-sendings-and-replies';
import * as flyers from './062-flyers';
import * as deadAddresses from './063-dead-addresses';
import * as messageDrafts from './064-message-drafts';
import * as deliveryLine from './065-delivery-line';
import * as parishColours from './066-parish-colours';
import * as allowancesAndReaders from './067-allowances-and-readers';
import * as textAnswers from './068-text-answers';
import * as pendingByPerson from './069-pending-by-person';
import * as bulletinPages from './070-bulletin-pages';
import * as massIntentions from './071-mass-intentions';
import * as toldSheets from './072-told-sheets';
import * as bulletinPublishing from './073-bulletin-publishing';
import * as prayerOccasions from './074-prayer-occasions';
import * as saintCorrections from './075-saint-corrections';
import * as publishersEdits from './076-publishers-edits';
import * as respelledCitations from './077-respelled-citations';
import * as parishFaces from './078-parish-faces';

/** They run in the order of their names, and only forward. After a change: `npm run db:types`. */
export const migrations: Record<string, Migration> = {
  '001-parishes': parishes,
  '002-events': events,
  '003-scripture': scripture,
  '004-accounts': accounts,
  '005-groups': groups,
  '006-messages': messages,
  '007-folded-accounts': foldedAccounts,
  '008-event-editing': eventEditing,
  '009-bulletins': bulletins,
  '010-group-names': groupNames,
  '011-prayers': prayers,
  '012-office': office,
  '013-imports': imports,
  '014-calendar-import': calendarImport,
  '015-schedule-checks': scheduleChecks,
  '016-nearby': nearby,
  '017-held-again': heldAgain,
  '018-church-and-art-versions': churchAndArtVersions,
  '019-vocabulary-by-statement': vocabularyByStatement,
  '020-series-identity': seriesIdentity,
  '021-usual-days': usualDays,
  '022-bulletin-lists': bulletinLists,
  '023-unused-uploads': unusedUploads,
  '024-lasting-counts': lastingCounts,
  '025-listed-times': listedTimes,
  '026-towns-and-search': townsAndSearch,
  '027-directory-names': directoryNames,
  '028-claims': claims,
  '029-duplicates': duplicates,
  '030-plain-event-indexes': plainEventIndexes,
  '031-parish-versions': parishVersions,
  '032-changed-addresses': changedAddresses,
  '033-zip-centre-index': zipCentreIndex,
  '034-codes-by-network': codesByNetwork,
  '035-versions-without-waits': versionsWithoutWaits,
  '036-former-staff': formerStaff,
  '037-deleted-sessions': deletedSessions,
  '038-event-ends': eventEnds,
  '039-occasions': occasions,
  '040-guessed-occasions': guessedOccasions,
  '041-special-days': specialDays,
  '042-seasons-and-perpetual-adoration': seasonsAndPerpetualAdoration,
  '043-perpetual-adoration-notes': perpetualAdorationNotes,
  '044-imported-calendars': importedCalendars,
  '045-former-publishers': formerPublishers,
  '046-no-cancelled-days': noCancelledDays,
  '047-whole-series': wholeSeries,
  '048-group-leaders': groupLeaders,
  '049-choices': choices,
  '050-short-names': shortNames,
  '051-texts': texts,
  '052-join-forms': joinForms,
  '053-added-members': addedMembers,
  '054-marked-emails': markedEmails,
  '055-contact-edits-and-reach': contactEditsAndReach,
  '056-requests-and-newcomers': requestsAndNewcomers,
  '057-membership-index': membershipIndex,
  '058-added-with-email': addedWithEmail,
  '059-group-contacts': groupContacts,
  '060-office-sessions': officeSessions,
  '061-sendings-and-replies': sendingsAndReplies,
  '062-flyers': flyers,
  '063-dead-addresses': deadAddresses,
  '064-message-drafts': messageDrafts,
  '065-delivery-line': deliveryLine,
  '066-parish-colours': parishColours,
  '067-allowances-and-readers': allowancesAndReaders,
  '068-text-answers': textAnswers,
  '069-pending-by-person': pendingByPerson,
  '070-bulletin-pages': bulletinPages,
  '071-mass-intentions': massIntentions,
  '072-told-sheets': toldSheets,
  '073-bulletin-publishing': bulletinPublishing,
  '074-prayer-occasions': prayerOccasions,
  '075-saint-corrections': saintCorrections,
  '076-publishers-edits': publishersEdits,
  '077-respelled-citations': respelledCitations,
  '078-parish-faces': parishFaces,
};
