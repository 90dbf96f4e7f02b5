import type { Context } from '../../../context';
import { hashAddress, type Address } from '../codes/address';
import { endChallenges } from '../codes/challenges';
import { withdrawAddress } from '../lists/withdrawn-addresses';
import { queueNotice } from '../single-mail/queue-mail';

const wording = {
  email: {
    en: {
      subject: 'This address was taken off your Parish Community account',
      paragraphs: [
        'It no longer signs in to that account or gets its messages.',
        'If you did not expect this, someone else may have the account. Tell your parish, above all if you are on its staff.',
      ],
    },
    es: {
      subject: 'Esta dirección se quitó de su cuenta de Parish Community',
      paragraphs: [
        'Ya no sirve para entrar en esa cuenta ni recibe sus mensajes.',
        'Si no lo esperaba, puede que otra persona tenga la cuenta. Avise a su parroquia, sobre todo si es parte del personal.',
      ],
    },
  },
  phone: {
    en: {
      subject:
        'This number was taken off your account. If you did not expect this, tell your parish',
      paragraphs: [],
    },
    es: {
      subject: 'Este teléfono ya no es parte de su cuenta. Si no lo esperaba, avise a su parroquia',
      paragraphs: [],
    },
  },
};

/** Call it in the transaction that has just replaced or removed one of an account's addresses. */
export async function giveUpAddress(transaction: Context, userId: string, former: Address) {
  const { language } = await transaction.db
    .updateTable('users')
    .set(({ eb }) => ({ emailChanged: former.kind === 'email' || eb.ref('emailChanged') }))
    .where('id', '=', userId)
    .returning('language')
    .executeTakeFirstOrThrow();

  await endChallenges(transaction, former.address);
  await withdrawAddress(transaction, hashAddress(transaction, former.address));
  await queueNotice(transaction, { ...former, language }, wording[former.kind]);
}
