import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { FeedbackModule } from './feedback/feedback.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { PrivacyModule } from './privacy/privacy.module.js';
import { WebModule } from './web/web.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    HttpModule,
    HealthModule,
    FeedbackModule,
    PrivacyModule,
    WebModule,
  ],
})
export class AppModule {}
