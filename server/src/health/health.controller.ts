import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { AllowPublic } from '../access/access.decorators.js';
import { Database } from '../database/database.js';
import { ShutdownService } from './shutdown.service.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly shutdownService: ShutdownService,
  ) {}

  /** Readiness. Redis is not checked: without it a node still serves its own sockets. */
  @Get()
  @AllowPublic()
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<Health> {
    this.shutdownService.assertRunning();
    await this.database.checkConnection();
    return { status: 'ok' };
  }

  /** Liveness. It checks no other service, because restarting this node would not repair one. */
  @Get('live')
  @AllowPublic()
  @ApiOkResponse({ standardSchema: healthSchema })
  getLiveness(): Health {
    return { status: 'ok' };
  }
}
