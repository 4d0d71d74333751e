import express from 'express';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { Mailbox, MAILBOX_PATH } from '../../dev/mailbox.js';

const mailbox = new Mailbox();

function requestMailbox(remoteAddress = '::ffff:127.0.0.1') {
  const app = express().use((request, _response, next) => {
    vi.spyOn(request.socket, 'remoteAddress', 'get').mockReturnValue(remoteAddress);
    next();
  });
  return supertest(app.use(mailbox.createRouter())).get(MAILBOX_PATH);
}

beforeAll(async () => {
  vi.spyOn(console, 'log').mockReturnValue();
  await mailbox.sendMail({ to: 'ada@bank.example', subject: 'First', text: '<script>', html: '' });
  await mailbox.sendMail({ to: 'ada@bank.example', subject: 'Second', text: 'Hello', html: '' });
});

describe('the development mailbox', () => {
  it('lists the newest mail first', async () => {
    expect((await requestMailbox()).text).toMatch(/Second.*First/s);
  });

  it('escapes the text', async () => {
    expect((await requestMailbox()).text).toContain('&lt;script&gt;');
  });

  it('is hidden from other computers', async () => {
    await requestMailbox('192.0.2.1').expect(404);
  });

  it('is hidden under another host name', async () => {
    await requestMailbox().set('Host', 'other.example').expect(404);
  });
});
