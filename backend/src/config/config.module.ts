import { Module, type DynamicModule } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Owner } from './owner-file.js';
import { Settings } from './settings.js';

export interface Configuration {
  settings: Settings;
  owner: Owner;
  clock: Clock;
}

@Module({})
export class ConfigModule {
  static forRoot({ settings, owner, clock }: Configuration): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Owner, useValue: owner },
        { provide: Clock, useValue: clock },
      ],
      exports: [Settings, Owner, Clock],
    };
  }
}
