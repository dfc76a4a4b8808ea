import clsx from "clsx"
import { range } from "es-toolkit"
import { Fragment } from "react"
import { View } from "react-native"

interface StepLineProps {
  label: string
  currentIndex: number
  stepCount: number
}

/** Progress through a flow, as a metro line with one station per step. */
const StepLine = ({ label, currentIndex, stepCount }: StepLineProps) => (
  <View accessible role="img" aria-label={label} className="flex-row items-center px-4 py-1">
    {range(stepCount).map((index) => (
      <Fragment key={index}>
        {index > 0 && (
          <View
            className={clsx(
              "-mx-px h-1 flex-1",
              index <= currentIndex ? "bg-brand" : "bg-hairline",
            )}
          />
        )}
        <View
          className={clsx(
            "z-10 rounded-full",
            index < currentIndex && "h-3 w-3 bg-brand",
            index === currentIndex && "h-[18px] w-[18px] border-4 border-brand bg-white",
            index > currentIndex && "h-3 w-3 border-[3px] border-hairline bg-white",
          )}
        />
      </Fragment>
    ))}
  </View>
)

export default StepLine
