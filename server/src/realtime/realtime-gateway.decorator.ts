import { applyDecorators, UseFilters } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { SocketExceptionFilter } from '../errors/socket-exception.filter.js';

/** Declares a gateway whose errors become acknowledgements. Nest applies no global filter to gateways. */
export function RealtimeGateway(): ClassDecorator {
  return applyDecorators(WebSocketGateway(), UseFilters(SocketExceptionFilter));
}
