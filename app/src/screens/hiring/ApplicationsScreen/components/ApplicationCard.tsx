import type { JobPost } from "@sekka/contract"
import ApplicationDetails from "#components/ApplicationDetails/ApplicationDetails.tsx"
import Card from "#components/Card/Card.tsx"
import ApplicantHeading from "./ApplicantHeading.tsx"
import ApplicantMenu from "./ApplicantMenu.tsx"
import DecisionButtons, { type DecisionButtonsProps } from "./DecisionButtons.tsx"
import PriceAgainstBudget from "./PriceAgainstBudget.tsx"

interface ApplicationCardProps extends DecisionButtonsProps {
  post: JobPost
}

const ApplicationCard = ({ application, post, ...decisionProps }: ApplicationCardProps) => (
  <Card testID="application-card" className="gap-3">
    <ApplicantHeading freelancer={application.freelancer} />
    <PriceAgainstBudget priceEgp={application.price_egp} post={post} />
    <ApplicationDetails application={application} />
    <DecisionButtons application={application} {...decisionProps} />
    {/* The key stops a recycled row from keeping another applicant's open sheet. */}
    <ApplicantMenu key={application.id} application={application} />
  </Card>
)

export default ApplicationCard
