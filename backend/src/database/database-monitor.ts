import {
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { reasonOf } from '../common/errors.js';
import { HealthRegistry, type PartHealth } from '../health/health-registry.js';
import { Database } from './database.js';

const CHECK_EVERY_MS = 5000;
/** A hung database must slow neither the start nor a balancer's probe. */
const CHECK_DEADLINE_MS = 1000;

/** Reports when PostgreSQL goes and returns. Its checks also apply migrations that had to wait. */
@Injectable()
export class DatabaseMonitor implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger('Database');
  private checking?: Promise<PartHealth>;
  private problem?: string;

  constructor(
    private readonly database: Database,
    health: HealthRegistry,
  ) {
    health.add('database', () => this.check());
  }

  async onModuleInit(): Promise<void> {
    await this.check();
  }

  /** Runs after the last request has been answered. */
  onApplicationShutdown(): Promise<void> {
    return this.database.close();
  }

  /** Callers share the check under way, so `/health` cannot drain the pool. */
  @Interval(CHECK_EVERY_MS)
  check(): Promise<PartHealth> {
    return (this.checking ??= this.ping().finally(() => {
      this.checking = undefined;
    }));
  }

  private async ping(): Promise<PartHealth> {
    const problem = await this.database
      .run((orm) => orm.execute('SELECT 1'), CHECK_DEADLINE_MS)
      .then(() => undefined, reasonOf);
    if (problem !== this.problem) {
      if (problem) this.logger.warn(`Running without feedback. ${problem}`);
      else this.logger.log('PostgreSQL is back.');
    }
    this.problem = problem;
    return { ok: !problem };
  }
}
