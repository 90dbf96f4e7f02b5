/** These must agree with apps/phone/app.config.ts. */
export const phoneApp = {
  id: 'org.parishcommunity.app',
  scheme: 'parishcommunity',
  signInPath: '/sign-in/link',
  contentPaths: ['/messages/*', '/parishes/*', '/bulletins/*'],
};
