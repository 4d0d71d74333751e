import { ConsoleLogger, Logger } from '@nestjs/common';

// Vitest assigns only the output of `console` to the test that caused it.
Logger.overrideLogger(new ConsoleLogger({ logLevels: ['error', 'fatal'], forceConsole: true }));
