import { Injectable } from '@nestjs/common';

/** Anyone can read it, so its details hold no secret and nothing about a rider. */
export interface PartHealth {
  ok: boolean;
}

type Probe<Health = PartHealth> = () => Health | Promise<Health>;

/** Each feature adds the part of `/health` that it knows about. */
@Injectable()
export class HealthRegistry {
  private readonly probes = new Map<string, Probe>();

  add<Health extends PartHealth>(name: string, probe: Probe<Health>): void {
    this.probes.set(name, probe);
  }

  async check(): Promise<Record<string, PartHealth>> {
    const parts = [...this.probes].map(async ([name, probe]) => [
      name,
      await probe(),
    ]);
    return Object.fromEntries(await Promise.all(parts));
  }
}
