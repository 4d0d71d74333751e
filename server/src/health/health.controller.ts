import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { AllowPublic } from '../access/access.decorators.js';
import { Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Redis is not checked: without it a node still serves its own sockets. */
  @Get()
  @AllowPublic()
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.checkConnection();
    return { status: 'ok' };
  }
}
