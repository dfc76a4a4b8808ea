import { tradeFileSchema } from "./tradeFile.ts"
import accountingFinance from "./trades/accounting-finance.json"
import administration from "./trades/administration.json"
import agriculture from "./trades/agriculture.json"
import bankingInsurance from "./trades/banking-insurance.json"
import beautyFitness from "./trades/beauty-fitness.json"
import communityCare from "./trades/community-care.json"
import construction from "./trades/construction.json"
import crafts from "./trades/crafts.json"
import customerService from "./trades/customer-service.json"
import data from "./trades/data.json"
import design from "./trades/design.json"
import education from "./trades/education.json"
import engineering from "./trades/engineering.json"
import events from "./trades/events.json"
import general from "./trades/general.json"
import healthcare from "./trades/healthcare.json"
import hospitality from "./trades/hospitality.json"
import humanResources from "./trades/human-resources.json"
import itInfrastructure from "./trades/it-infrastructure.json"
import legal from "./trades/legal.json"
import logistics from "./trades/logistics.json"
import management from "./trades/management.json"
import manufacturing from "./trades/manufacturing.json"
import marketing from "./trades/marketing.json"
import media from "./trades/media.json"
import realEstate from "./trades/real-estate.json"
import retail from "./trades/retail.json"
import sales from "./trades/sales.json"
import science from "./trades/science.json"
import securityFacilities from "./trades/security-facilities.json"
import software from "./trades/software.json"
import transport from "./trades/transport.json"
import writingTranslation from "./trades/writing-translation.json"

export const TRADE_FILES = [
  accountingFinance,
  administration,
  agriculture,
  bankingInsurance,
  beautyFitness,
  communityCare,
  construction,
  crafts,
  customerService,
  data,
  design,
  education,
  engineering,
  events,
  general,
  healthcare,
  hospitality,
  humanResources,
  itInfrastructure,
  legal,
  logistics,
  management,
  manufacturing,
  marketing,
  media,
  realEstate,
  retail,
  sales,
  science,
  securityFacilities,
  software,
  transport,
  writingTranslation,
].map((file) => tradeFileSchema.parse(file))
