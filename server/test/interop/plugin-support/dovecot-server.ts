import { ImapFlow } from 'imapflow';
import { execFileSync } from 'node:child_process';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import {
  composeMail,
  startSubmissionServer,
  type LocalMailServer,
} from '../../../dev/sample-plugins/local-mail-server.js';
import { CREDENTIALS } from '../../plugins/plugin-actions.js';
import { findFreePort } from '../../support/free-port.js';
import { SupervisedProcess } from '../../support/supervised-process.js';

function createConfig(directory: string, port: number) {
  const { uid, username } = userInfo();
  // Dovecot refuses to run its login and mail processes as root.
  const user = uid === 0 ? 'nobody' : username;
  const group = execFileSync('id', ['-gn', user], { encoding: 'utf8' }).trim();
  return `
    protocols = imap
    listen = 127.0.0.1
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = /dev/stderr
    ssl = no
    auth_failure_delay = 0
    first_valid_uid = 1
    default_login_user = ${user}
    default_internal_user = ${user}
    default_internal_group = ${group}
    mail_location = sdbox:${directory}/mail/alice
    mail_fsync = never
    passdb {
      driver = passwd-file
      args = ${directory}/users
    }
    userdb {
      driver = static
      args = uid=${user} gid=${group} home=${directory}/mail
    }
    namespace inbox {
      inbox = yes
      mailbox Sent {
        auto = create
        special_use = \\Sent
      }
      mailbox Verträge {
        auto = create
      }
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
    }
  `;
}

/** Runs Dovecot 2.3 on loopback, with all of its files in `directory`, beside an in-process SMTP server. */
export async function startDovecot(directory: string): Promise<LocalMailServer> {
  const port = await findFreePort();
  const configPath = join(directory, 'dovecot.conf');
  await chmod(directory, 0o755);
  await mkdir(join(directory, 'mail'));
  await chmod(join(directory, 'mail'), 0o777);
  await writeFile(join(directory, 'users'), `${CREDENTIALS.username}:{PLAIN}${CREDENTIALS.password}\n`);
  await writeFile(configPath, createConfig(directory, port));
  const dovecot = new SupervisedProcess({
    command: 'dovecot',
    args: ['-F', '-c', configPath],
    readyText: 'starting up',
  });
  await dovecot.start();

  const smtp = await startSubmissionServer(CREDENTIALS);
  const client = new ImapFlow({
    host: '127.0.0.1',
    port,
    secure: false,
    auth: { user: CREDENTIALS.username, pass: CREDENTIALS.password },
    logger: false,
  });
  await client.connect();
  return {
    provider: 'mail',
    address: { url: `imap://127.0.0.1:${port}`, smtpUrl: smtp.url },
    credentials: CREDENTIALS,
    receivedMails: smtp.receivedMails,
    addMail: async (mail) => {
      await client.append(mail.mailbox ?? 'INBOX', await composeMail(mail), mail.isUnread ? [] : ['\\Seen']);
    },
    stop: async () => {
      await client.logout();
      await Promise.all([dovecot.stop(), smtp.stop()]);
    },
  };
}
