import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Interval } from '@nestjs/schedule';
import type { Server } from 'node:https';
import { reasonOf } from '../common/errors.js';
import { Settings } from '../config/settings.js';
import { HealthRegistry } from '../health/health-registry.js';
import { readCertificate, type Certificate } from './certificate.js';

// Polled, because file watchers miss the symlink swaps of certbot and Kubernetes.
const CHECK_EVERY_MS = 2000;

/** Takes a renewed certificate without a restart. A broken one leaves the old in use. */
@Injectable()
export class CertificateRenewal implements OnModuleInit {
  private readonly logger = new Logger('Certificate');
  private inUse?: Certificate;
  private problem?: string;

  constructor(
    private readonly settings: Settings,
    private readonly host: HttpAdapterHost,
    private readonly health: HealthRegistry,
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.settings.TLS_CERT_FILE) return;
    await this.check();
    this.health.add('certificate', () => ({
      ok: !this.problem && Number(this.inUse?.validTo) > Date.now(),
      validTo: this.inUse?.validTo,
    }));
  }

  @Interval(CHECK_EVERY_MS)
  async check(): Promise<void> {
    try {
      const found = await readCertificate(this.settings);
      if (found && found.context.cert !== this.inUse?.context.cert) {
        this.use(found);
      }
      this.problem = undefined;
    } catch (error) {
      const problem = reasonOf(error);
      if (problem !== this.problem) {
        this.logger.warn(`Keeping the certificate in use. ${problem}`);
      }
      this.problem = problem;
    }
  }

  private use(certificate: Certificate): void {
    const server: Server = this.host.httpAdapter.getHttpServer();
    server.setSecureContext(certificate.context);
    this.inUse = certificate;
    this.logger.log(`Valid until ${certificate.validTo.toISOString()}`);
  }
}
