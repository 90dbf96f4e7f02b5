import { IdParams } from '@parish/contract';
import { ShortAddress, ShortAddressChange } from '@parish/contract/office';
import type { Context } from '../../../context';
import { smsNumber } from '../../../gateways/sms-number';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { changeShortName } from './change-short-name';
import { getShortName } from '../details/short-names';

export function shortAddressRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/short-address',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'The address and the keyword by which people join a parish',
        params: IdParams,
        response: { 200: ShortAddress },
      },
    },
    ({ params }) => getShortAddress(context, params.id),
  );

  api.put(
    '/v1/parishes/:id/short-address',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Change a parish’s short address. The former one keeps working',
        params: IdParams,
        body: ShortAddressChange,
        response: { 200: ShortAddress },
      },
    },
    async (request) => {
      const { params, body } = request;

      await changeShortName(context, callerOf(request), params.id, body.shortName);
      return getShortAddress(context, params.id);
    },
  );
}

async function getShortAddress(context: Context, parishId: string): Promise<ShortAddress> {
  const { db, settings, smsSender } = context;
  const shortName = await getShortName(db, parishId);
  const number = smsSender && smsNumber(settings);

  return {
    shortName,
    url: `${settings.PUBLIC_URL}/${shortName}`,
    textNumber: number?.formatNational() ?? null,
  };
}
