import {
  TEST_ENVIRONMENT,
  spawnServerProcess,
} from '../../../server/test/support/serverProcess.js';

/** The production entry point. `name` identifies its database connections. */
export class ServerProcess {
  constructor({ name, smtpUrl }) {
    Object.assign(this, { name, smtpUrl });
  }

  async start(databaseUrl) {
    const namedUrl = new URL(databaseUrl);
    namedUrl.searchParams.set('application_name', this.name);
    this.process = spawnServerProcess({
      ...TEST_ENVIRONMENT,
      DATABASE_URL: namedUrl.href,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: this.smtpUrl,
    });
    this.url = await this.process.waitForUrl();
  }

  async kill() {
    this.url = null;
    this.process.child.kill('SIGKILL');
    await this.process.exit;
  }
}
