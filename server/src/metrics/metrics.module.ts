import { Module } from '@nestjs/common';
import { MetricsRepository } from './metrics.repository.js';
import { MetricsServer } from './metrics.server.js';
import { StateGauges } from './state-gauges.js';

@Module({ providers: [MetricsRepository, MetricsServer, StateGauges] })
export class MetricsModule {}
