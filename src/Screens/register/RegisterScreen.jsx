import EventHeader from "../../Components/EventHeader";
import Screen from "../../Components/Screen";
import { useSelectedEvent } from "../../Stores/eventStore";
import OpenRegister from "./OpenRegister";
import RegisterGuidance from "./RegisterGuidance";
import SaleListButton from "./SaleListButton";

const RegisterScreen = () => {
    const event = useSelectedEvent();
    if (event?.status === "open") {
        return <OpenRegister key={event.id} event={event} />;
    }
    return (
        <Screen
            header={<EventHeader>{event?.status === "closed" && <SaleListButton />}</EventHeader>}
        >
            <RegisterGuidance />
        </Screen>
    );
};

export default RegisterScreen;
