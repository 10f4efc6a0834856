import { ApiProperty } from '@nestjs/swagger';

const STATUSES = ['ok', 'degraded'] as const;

export class HealthDto {
  @ApiProperty({
    enum: STATUSES,
    description: 'Each part of the server adds a field with its own `ok`.',
  })
  status!: (typeof STATUSES)[number];
}
