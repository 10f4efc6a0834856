import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';

@Module({
  imports: [ScheduleModule.forRoot(), HttpModule, HealthModule],
})
export class AppModule {}
