import { Module } from '@nestjs/common';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { MailService } from './mail.service.js';

@Module({ imports: [OrganisationModule], providers: [MailService], exports: [MailService] })
export class MailModule {}
