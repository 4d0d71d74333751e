import { spawn, type ChildProcess, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const START_TIMEOUT_MS = 120_000;
const RETAINED_LINE_COUNT = 20;

interface ProcessOptions extends SpawnOptionsWithoutStdio {
  command: string;
  args: string[];
  /** The output that shows that the process accepts connections. */
  readyText: string;
}

/** A child process that can be stopped and started again, and that ends with this process. */
export class SupervisedProcess {
  private child: ChildProcess | null = null;
  private outputLines: string[] = [];

  constructor(private readonly options: ProcessOptions) {}

  get isRunning(): boolean {
    return this.child !== null;
  }

  get pid(): number {
    if (this.child?.pid === undefined) {
      throw this.createError('is not running');
    }
    return this.child.pid;
  }

  /** Returns the last RETAINED_LINE_COUNT lines. */
  getOutput(): string {
    return this.outputLines.join('\n');
  }

  async start(): Promise<void> {
    const { command, args, readyText, ...spawnOptions } = this.options;
    const child = spawn(command, args, spawnOptions);
    // For a missing program this rejects with "spawn <command> ENOENT".
    await once(child, 'spawn');
    this.child = child;
    const killChild = (): boolean => child.kill(spawnOptions.killSignal);
    process.once('exit', killChild);
    await new Promise<void>((resolve, reject) => {
      setTimeout(() => reject(this.createError(`did not print "${readyText}"`)), START_TIMEOUT_MS).unref();
      child.once('close', (exitCode) => {
        this.child = null;
        process.off('exit', killChild);
        reject(this.createError(`exited with code ${String(exitCode)}`));
      });
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          this.outputLines = [...this.outputLines, line].slice(-RETAINED_LINE_COUNT);
          if (line.includes(readyText)) {
            resolve();
          }
        });
      }
    });
  }

  async stop(signal = this.options.killSignal): Promise<void> {
    if (this.child) {
      this.child.kill(signal);
      await once(this.child, 'close');
    }
  }

  private createError(reason: string): Error {
    return new Error([`${this.options.command} ${reason}`, ...this.outputLines].join('\n'));
  }
}
