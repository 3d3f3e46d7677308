import {toWallTime} from '@core/rules/zonedTime';
import type {MemberScope} from '@server/context';
import {format, parseISO} from 'date-fns';
import {countAttempt} from './throttle';

export async function sendInviteMail(
  scope: MemberScope,
  email: string,
  invite: {code: string; expiresAt: string},
): Promise<void> {
  const {member, facility} = scope;
  // Anyone can create a facility, so invites are limited per recipient and per facility.
  await countAttempt(scope, {
    kind: 'invite',
    account: `${facility.id} ${email}`,
    address: facility.id,
  });
  const expiryDate = parseISO(
    toWallTime(invite.expiresAt, facility.timezone).date,
  );
  await scope.mailer.sendMail({
    to: email,
    subject: `Join ${facility.name} on Suiteday`,
    text: [
      `${member.displayName} has invited you to ${facility.name}.`,
      'Open Suiteday, choose "Create account", then "Join with a code", and enter this e-mail address and this code:',
      invite.code,
      `The code expires on ${format(expiryDate, 'd MMMM')}.`,
    ].join('\n\n'),
  });
}
