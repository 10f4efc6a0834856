import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@badator/contract';
import type { INestApplication } from '@nestjs/common';
import {
  ApiProperty,
  ApiPropertyOptional,
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
} from '@nestjs/swagger';

class ErrorDto implements ErrorBody {
  @ApiProperty()
  statusCode!: number;

  @ApiProperty({ enum: Object.keys(ERROR_STATUS) })
  code!: ErrorCode;

  @ApiProperty()
  message!: string;

  @ApiPropertyOptional({ enum: ['from', 'to'] })
  field?: ErrorBody['field'];
}

const describeApi = (app: INestApplication): OpenAPIObject =>
  SwaggerModule.createDocument(
    app,
    new DocumentBuilder()
      .setTitle('Badator')
      .setVersion('1')
      .addGlobalResponse({
        status: 'default',
        description: 'A refusal or a failure.',
        type: ErrorDto,
      })
      .build(),
  );

/** The document is generated from the DTOs when it is first asked for. */
export const serveOpenApi = (app: INestApplication): void =>
  SwaggerModule.setup('openapi', app, () => describeApi(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
