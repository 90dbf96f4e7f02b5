import type { ColumnUse } from '@parish/contract/office';
import { bareWords } from '../../../files/columns';
import { wordsOf } from './cells';

/** The headings of ParishSOFT, Planning Center and Mailchimp, and those that people type. */
const headingsOfUses: [ColumnUse, string][] = [
  ['email', 'email, primary email, preferred email, home email, personal email, family email'],
  ['email', 'contact email, email value, correo electrónico, correo, work email, other email'],
  ['email', 'alternate email, alt email, secondary email, second email'],
  ['name', 'name, full name, display name, contact name, nombre completo, mailing name'],
  ['firstName', 'first name, first, first names, given name, first name formal, fname'],
  ['firstName', 'first name informal nickname, nombre, nombres'],
  ['lastName', 'last name, last, surname, lname, family name, apellido, apellidos'],
  ['mobile', 'mobile, mobile phone, cell, cell phone, celular, móvil, teléfono celular'],
  ['mobile', 'teléfono móvil'],
  ['groups', 'groups, group, group name, ministries, ministry, ministry name, tags, grupos'],
  ['groups', 'grupo, ministerios, ministerio'],
  ['birthDate', 'birth date, date of birth, birthday, dob, fecha de nacimiento'],
  ['age', 'age, edad'],
  ['child', 'child, is child, minor'],
  ['deceased', 'deceased, is deceased, date of death, death date, deceased date, date deceased'],
  ['deceased', 'fallecido, difunto, fecha de defunción, fecha de fallecimiento'],
  ['active', 'active, is active, activo'],
  ['inactive', 'inactive, inactive date, inactive reason, inactivo'],
  ['registered', 'registered, is registered'],
  ['unregistered', 'unregistered, date unregistered'],
  ['status', 'status, member status, family status, contact status, record status, membership'],
  ['status', 'membership status, registration status, parishioner status, estatus, estado'],
];

const knownHeadings = headingsOfUses.flatMap(([use, headings]) =>
  headings.split(', ').map((heading) => ({ use, key: keyOf(wordsOf(heading)) })),
);

const secondAdult =
  /\b((parent|guardian|adult) 2|(spouse|wife|mother|mom)s?|her|conyuge|esposa|madre)\b/g;
const firstAdult =
  /\b(head of household|(head|husband|father|dad|parent|guardian|adult|padre)s?|his|esposo|tutor)\b/g;
const parent = /\b(parent|guardian|father|dad|mother|mom|padre|madre|tutor)s?\b/;

const usesForSecondAdult: Partial<Record<ColumnUse, ColumnUse>> = {
  email: 'spouseEmail',
  name: 'spouseName',
  firstName: 'spouseName',
  lastName: 'spouseName',
};
const usesForFirstAdult: ColumnUse[] = ['email', 'name', 'firstName', 'lastName', 'mobile'];

export function useOfHeading(heading: string): ColumnUse | undefined {
  const words = wordsOf(heading);
  const use = knownHeadings[rankOfHeading(heading)]?.use;
  if (!use) return undefined;

  if (words.match(secondAdult)) return usesForSecondAdult[use];
  if (words.match(firstAdult)) return usesForFirstAdult.includes(use) ? use : undefined;
  return use;
}

/** Of two columns with one use, that of lower rank is preferred. An unknown heading has -1. */
export function rankOfHeading(heading: string): number {
  const key = keyOf(wordsOf(heading).replace(secondAdult, '').replace(firstAdult, ''));

  return knownHeadings.findIndex((known) => known.key === key);
}

export function namesOneAdult(heading: string): boolean {
  return [firstAdult, secondAdult].some((adult) => wordsOf(heading).match(adult));
}

export function namesParent(heading: string): boolean {
  return parent.test(wordsOf(heading));
}

export function isEmailUse(use: ColumnUse | null | undefined): boolean {
  return use === 'email' || use === 'spareEmail' || use === 'spouseEmail';
}

/** Drops ParishSOFT's prefixes, and the words by which "Email Address 2" differs from "Email". */
function keyOf(words: string): string {
  const withoutPrefix = words.replace(/^(members|families) (contact info )?/, '');

  return bareWords(withoutPrefix.replace(/address(es)?\b|\b(number|of|del?|la|\d)\b/g, ''));
}
