import { tradeFileSchema } from "./tradeFile.ts"
import accountingFinance from "./trades/accounting-finance.json"
import administration from "./trades/administration.json"
import bankingInsurance from "./trades/banking-insurance.json"
import construction from "./trades/construction.json"
import crafts from "./trades/crafts.json"
import customerService from "./trades/customer-service.json"
import data from "./trades/data.json"
import design from "./trades/design.json"
import education from "./trades/education.json"
import engineering from "./trades/engineering.json"
import general from "./trades/general.json"
import humanResources from "./trades/human-resources.json"
import itInfrastructure from "./trades/it-infrastructure.json"
import legal from "./trades/legal.json"
import management from "./trades/management.json"
import marketing from "./trades/marketing.json"
import media from "./trades/media.json"
import realEstate from "./trades/real-estate.json"
import sales from "./trades/sales.json"
import software from "./trades/software.json"
import writingTranslation from "./trades/writing-translation.json"

export const TRADE_FILES = [
  accountingFinance,
  administration,
  bankingInsurance,
  construction,
  crafts,
  customerService,
  data,
  design,
  education,
  engineering,
  general,
  humanResources,
  itInfrastructure,
  legal,
  management,
  marketing,
  media,
  realEstate,
  sales,
  software,
  writingTranslation,
].map((file) => tradeFileSchema.parse(file))
