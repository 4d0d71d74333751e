import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { connect, type Socket } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getMediaAddress } from '../../server/test/support/network-namespace';
import { SupervisedProcess } from '../../server/test/support/supervised-process';

export const PHONE_TONE_HZ = 1000;

const CONTROL_PORT = 4444;
const SAMPLE_RATE_HZ = 8000;

/** With `early`, the phone sends its SDP while it still rings. */
export type AnswerMode = 'manual' | 'early';

interface DeskPhoneOptions {
  /** The user part of the phone's SIP URI. */
  sipUsername: string;
  hasSrtp: boolean;
  answerMode: AnswerMode;
}

/** baresip as a desk phone. It plays a tone, and writes the received audio to a file for each call. */
export class DeskPhone extends SupervisedProcess {
  private controlSocket: Socket | undefined;
  private controlOutput = '';

  constructor(private readonly directory: string) {
    super({
      command: 'stdbuf',
      args: ['--output=L', 'baresip', '-f', directory],
      cwd: directory,
      readyText: 'baresip is ready',
      killSignal: 'SIGKILL',
    });
  }

  async configureAndStart({ sipUsername, hasSrtp, answerMode }: DeskPhoneOptions) {
    const address = getMediaAddress();
    const configLines = [
      `sip_listen ${address}:5070`,
      `net_interface ${address}`,
      'dns_server 127.0.0.1:53',
      `ctrl_tcp_listen 127.0.0.1:${CONTROL_PORT}`,
      `audio_source ausine,${PHONE_TONE_HZ}`,
      'ausrc_srate 48000',
      'ausrc_channels 2',
      'audio_player aubridge,speaker',
      'audio_alert aubridge,ringer',
      `snd_path ${this.directory}`,
      'module_path /usr/lib/baresip/modules',
      ...['g711', 'srtp', 'ausine', 'aubridge', 'sndfile'].map((name) => `module ${name}.so`),
      ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
    ];
    const account = `<sip:${sipUsername}@${address}>;regint=0;answermode=${answerMode}${hasSrtp ? ';mediaenc=srtp-mand' : ''}\n`;
    await writeFile(path.join(this.directory, 'config'), `${configLines.join('\n')}\n`);
    await writeFile(path.join(this.directory, 'accounts'), account);
    await this.start();
    this.controlSocket = connect(CONTROL_PORT, '127.0.0.1');
    this.controlSocket.on('data', (data) => (this.controlOutput += data.toString()));
    await once(this.controlSocket, 'connect');
  }

  override stop() {
    this.controlSocket?.destroy();
    return super.stop();
  }

  sendCommand(command: 'dial' | 'accept' | 'hangup', params = '') {
    const json = JSON.stringify({ command, params });
    this.controlSocket?.write(`${json.length}:${json},`);
  }

  /** Waits for the next event of `type`, and discards the output up to it. */
  async waitForEvent(type: 'CALL_INCOMING' | 'CALL_RINGING' | 'CALL_ESTABLISHED' | 'CALL_CLOSED') {
    await expect.poll(() => this.controlOutput).toContain(type);
    this.controlOutput = this.controlOutput.slice(this.controlOutput.indexOf(type) + type.length);
    return /"param":"([^"]*)"/.exec(this.controlOutput)?.[1];
  }

  async answerCall() {
    await this.waitForEvent('CALL_INCOMING');
    this.sendCommand('accept');
    await this.waitForEvent('CALL_ESTABLISHED');
  }

  /** Counts the periods in the last second of received audio. Silence has none. */
  async measureFrequencyHz() {
    const fileName = (await readdir(this.directory)).sort().findLast((name) => name.endsWith('-dec.wav'));
    if (fileName === undefined) return 0;
    const samples = (await readFile(path.join(this.directory, fileName))).subarray(-2 * SAMPLE_RATE_HZ);
    const minAmplitude = 500;
    let periodCount = 0;
    let isPositive = false;
    for (let offset = 0; offset + 2 <= samples.length; offset += 2) {
      const sample = samples.readInt16LE(offset);
      if (Math.abs(sample) < minAmplitude) continue;
      if (sample > 0 && !isPositive) periodCount += 1;
      isPositive = sample > 0;
    }
    return periodCount;
  }
}
