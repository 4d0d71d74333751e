import { Module } from '@nestjs/common';
import { AccountsRepository } from './accounts.repository.js';
import { DirectoryController } from './directory.controller.js';
import { DirectoryService } from './directory.service.js';
import { ProfileController } from './profile.controller.js';
import { UsersRepository } from './users.repository.js';

@Module({
  controllers: [DirectoryController, ProfileController],
  providers: [AccountsRepository, DirectoryService, UsersRepository],
  exports: [AccountsRepository, DirectoryService, UsersRepository],
})
export class UsersModule {}
