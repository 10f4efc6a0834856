import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { FeedbackModule } from './feedback/feedback.module.js';
import { HealthModule } from './health/health.module.js';
import { HttpModule } from './http/http.module.js';
import { JourneysModule } from './journeys/journeys.module.js';
import { LinesModule } from './lines/lines.module.js';
import { NetworkModule } from './network/network.module.js';
import { NoticesModule } from './notices/notices.module.js';
import { PlacesModule } from './places/places.module.js';
import { PrivacyModule } from './privacy/privacy.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { StopsModule } from './stops/stops.module.js';
import { TimetableModule } from './timetable/timetable.module.js';
import { WebModule } from './web/web.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    HttpModule,
    HealthModule,
    TimetableModule,
    RealtimeModule,
    NetworkModule,
    PlacesModule,
    LinesModule,
    StopsModule,
    JourneysModule,
    NoticesModule,
    FeedbackModule,
    PrivacyModule,
    WebModule,
  ],
})
export class AppModule {}
