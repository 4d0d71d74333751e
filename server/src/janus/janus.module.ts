import { Module } from '@nestjs/common';
import { JanusClient } from './janus-client.js';

@Module({ providers: [JanusClient], exports: [JanusClient] })
export class JanusModule {}
