import formbody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { emailSchema, signInCodeSchema } from '../../domain/account/schemas';
import { Refusal, refusalStatus, type RefusalCode } from '../../domain/refusals';
import { findProfile } from '../account/profiles';
import { checkCode, sendCode } from '../auth/mailboxProof';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { parseInput } from '../http/input';
import { networkOf } from '../http/network';
import { toRefusal } from '../http/refusals';
import type { Translate } from '../translator';
import { codeForm, emailForm, outcomeNotice } from './deleteAccountForms';
import type { Html } from './html';
import { pageLanguage } from './page';
import { PAGE_PATHS, sendSitePage } from './sitePage';

const formSchema = z.object({ email: z.string().max(500), code: z.string().optional() });

/** What the page says for a refusal, and whether the user has to ask for a new code. */
const PROBLEMS: Partial<Record<RefusalCode, { text: string; startOver: boolean }>> = {
  invalid_request: { text: 'badEmail', startOver: true },
  mail_failed: { text: 'mailFailed', startOver: true },
  code_wrong: { text: 'codeWrong', startOver: false },
  code_expired: { text: 'codeExpired', startOver: true },
  rate_limited: { text: 'tooOften', startOver: true },
  banned: { text: 'banned', startOver: true },
};
const SERVER_FAULT = { text: 'serverFault', startOver: false };

/** Deletes an account without the app, as Google Play requires. It needs no script or cookie. */
export function addDeleteAccountPage(app: App, context: ServerContext): void {
  function show(reply: FastifyReply, content: (t: Translate) => Html) {
    return sendSitePage(reply, context.translator, 'deleteAccount', content);
  }

  async function deleteWithCode(network: string, email: string, typedCode: string) {
    const code = signInCodeSchema.safeParse(typedCode).data;
    if (!code) throw new Refusal('code_wrong');
    const attempt = { email, code, purpose: 'deleteAccount' } as const;
    const profile = await checkCode(context, network, attempt, db => findProfile(db, email));
    if (!profile) return 'noAccount';
    await context.accountDeletion.run(profile.userId);
    return 'deleted';
  }

  app.register(formbody);

  app.get(PAGE_PATHS.deleteAccount, (_request, reply) => show(reply, emailForm));

  app.post(PAGE_PATHS.deleteAccount, { schema: { body: formSchema } }, async (request, reply) => {
    const form = request.body;
    const network = networkOf(request);
    try {
      const email = parseInput(emailSchema, form.email);
      if (form.code === undefined) {
        const language = pageLanguage(request);
        await sendCode(context, network, { email, language, purpose: 'deleteAccount' });
        return show(reply, t => codeForm(t, email));
      }
      const outcome = await deleteWithCode(network, email, form.code);
      return show(reply, t => outcomeNotice(t, email, outcome));
    } catch (error) {
      const { code } = toRefusal(error, request.log);
      const { text, startOver } = PROBLEMS[code] ?? SERVER_FAULT;
      const nextForm = startOver || form.code === undefined ? emailForm : codeForm;
      return show(reply.status(refusalStatus[code]), t => nextForm(t, form.email, text));
    }
  });
}
